import type { ReactNode } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useTheme } from "../theme/ThemeScope";
import { AppText, MAX_LAYOUT_FONT_SCALE } from "./AppText";
import { ErrorNote } from "./Note";

/** Android paints the selection in exactly the given colour, which would hide the text at full opacity. */
const SELECTION_ALPHA_HEX = "99";

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown opposite the label, such as a character count. */
  hint?: string;
  error: string | null;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactNode {
  const { name, colors } = useTheme();
  return (
    <View className="gap-2">
      <View className="flex-row items-baseline justify-between gap-4">
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      </View>
      <TextInput
        aria-label={label}
        keyboardAppearance={name === "night" ? "dark" : "light"}
        selectionColor={colors.primary + SELECTION_ALPHA_HEX}
        selectionHandleColor={colors.primary}
        cursorColor={colors.text}
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_LAYOUT_FONT_SCALE}
        className={`min-h-16 min-w-16 rounded-card border-2 bg-surface px-4 font-label text-[20px] text-text outline-none ${error === null ? "border-outline" : "border-danger"}`}
        {...inputProps}
      />
      {error !== null && <ErrorNote text={error} />}
    </View>
  );
}
