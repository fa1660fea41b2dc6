import type { ExpoConfig } from "expo/config";

const BRAND_BLUE = "#0060CC";

const config: ExpoConfig = {
  name: "Maritime Toolkit",
  slug: "maritime-toolkit",
  version: "1.0.0",
  scheme: "maritime",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: { supportsTablet: true },
  android: {
    adaptiveIcon: { foregroundImage: "./assets/icon-foreground.png", backgroundColor: BRAND_BLUE },
  },
  web: { output: "single" },
  plugins: [
    "expo-router",
    [
      "expo-splash-screen",
      { image: "./assets/icon-foreground.png", imageWidth: 200, backgroundColor: BRAND_BLUE },
    ],
  ],
  extra: { sentryDsn: process.env.SENTRY_DSN },
};

export default config;
