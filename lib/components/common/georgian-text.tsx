import type { ReactElement } from "react";
import { Text } from "react-native";

import { LINE_HEIGHT_RATIO } from "@/lib/show/fit-text";

import { AppText, type AppTextProps } from "./app-text";

/** `accessibilityLanguage` is read by VoiceOver, and `lang` by a browser's screen reader. */
const LANGUAGE_PROPS = { accessibilityLanguage: "ka", lang: "ka" };
const GEORGIAN_RUN_PATTERN = /([ა-ჰ]+(?:[ -][ა-ჰ]+)*)/;

export function GeorgianText({ size, style, ...props }: AppTextProps & { size: number }): ReactElement {
  return (
    <AppText
      variant="label"
      {...LANGUAGE_PROPS}
      {...props}
      style={[{ fontSize: size, lineHeight: size * LINE_HEIGHT_RATIO }, style]}
    />
  );
}

/** English text in which the quoted Georgian is marked as Georgian. */
export function MixedText({ children, ...props }: AppTextProps & { children: string }): ReactElement {
  return (
    <AppText {...props}>
      {children.split(GEORGIAN_RUN_PATTERN).map((run, index) =>
        GEORGIAN_RUN_PATTERN.test(run) ? (
          <Text key={index} {...LANGUAGE_PROPS}>
            {run}
          </Text>
        ) : (
          run
        ),
      )}
    </AppText>
  );
}
