export { SpeedometerScreen as default } from "../src/features/speedometer/components/SpeedometerScreen";
