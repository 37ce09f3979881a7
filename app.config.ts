import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Tarmark",
  slug: "tarmark",
  version: "1.0.0",
  scheme: "tarmark",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  extra: { mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN ?? "" },
  plugins: ["expo-router"],
};

export default config;
