import { createTheme } from "@shopify/restyle";

/** A meaning with a text colour, `colors[tone]`, and a background for it, `colors[tone + "Tint"]`. */
export type Tone = "primary" | "training" | "class" | "offSite" | "warning" | "danger" | "neutral";

export const FONTS = {
  medium: "Nunito_500Medium",
  bold: "Nunito_700Bold",
  extraBold: "Nunito_800ExtraBold",
};

export const SIZES = { touchTarget: 44, field: 48, button: 50, tabBar: 64, maxContentWidth: 640 };

export const BRAND_GRADIENT = ["#17714F", "#125C41", "#0F3D2E"] as const;

export const SHADOWS = {
  card: "0 1px 2px rgba(15, 23, 42, 0.05), 0 2px 8px rgba(15, 23, 42, 0.06)",
  floating: "0 8px 20px rgba(2, 6, 23, 0.24)",
};

/** The palette of the illustrations, which is the same in both themes. */
export const ILLUSTRATION_COLORS = {
  sky: "#FDF0DF",
  sun: "#F5B36B",
  farHill: "#8FCDB0",
  middleHill: "#4FAE85",
  nearHill: "#2E9068",
  foliage: "#17714F",
  trunk: "#0F3D2E",
  wall: "#B4532A",
  shadedWall: "#93401B",
  door: "#7A3314",
  roof: "#3B2A20",
  trim: "#FFF7EA",
  path: "#F3DFC0",
};

export const LIGHT_THEME = createTheme({
  colors: {
    transparent: "transparent",
    page: "#F8FAFC",
    card: "#FFFFFF",
    border: "#E2E8F0",
    selectedSegment: "#FFFFFF",
    backdrop: "rgba(2, 6, 23, 0.55)",
    text: "#0F172A",
    secondaryText: "#526175",
    disabledText: "#94A3B8",
    onPrimary: "#FFFFFF",
    brand: BRAND_GRADIENT[0],
    onBrand: "#FFFFFF",
    onBrandSecondary: "#DDF1E6",
    brandSurface: "rgba(255, 255, 255, 0.14)",
    brandAccent: "#F5B36B",
    neutral: "#526175",
    neutralTint: "#F1F5F9",
    primary: "#17714F",
    primaryTint: "#E3F3EB",
    training: "#9A4A0B",
    trainingTint: "#FDF0DF",
    class: "#1D4ED8",
    classTint: "#E4ECFE",
    offSite: "#6D28D9",
    offSiteTint: "#EFE9FE",
    warning: "#854D0E",
    warningTint: "#FEF5D6",
    danger: "#B91C1C",
    dangerTint: "#FDE8E8",
  },
  spacing: { none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 },
  borderRadii: { card: 12, cell: 16, highlight: 20, sheet: 24, round: 999 },
  textVariants: {
    defaults: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22, color: "text" },
    display: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34 },
    title: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 26 },
    section: { fontFamily: FONTS.extraBold, fontSize: 17, lineHeight: 22 },
    strong: { fontFamily: FONTS.extraBold },
    label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
    secondary: { fontSize: 14, lineHeight: 19, color: "secondaryText" },
    caption: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16, color: "secondaryText" },
  },
});

export type Theme = typeof LIGHT_THEME;
export type ColorName = keyof Theme["colors"];

export const DARK_THEME: Theme = {
  ...LIGHT_THEME,
  colors: {
    ...LIGHT_THEME.colors,
    page: "#0F172A",
    card: "#1E293B",
    border: "#334155",
    selectedSegment: "#5B6B82",
    text: "#F8FAFC",
    secondaryText: "#A3B1C5",
    disabledText: "#64748B",
    onPrimary: "#0F172A",
    neutral: "#A3B1C5",
    neutralTint: "#334155",
    primary: "#5FD3A0",
    primaryTint: "#153A31",
    training: "#F5B36B",
    trainingTint: "#3D2E1F",
    class: "#93B4FD",
    classTint: "#1E2F57",
    offSite: "#C4B0FD",
    offSiteTint: "#30275A",
    warning: "#FCD667",
    warningTint: "#3B3319",
    danger: "#FCA5A5",
    dangerTint: "#46222A",
  },
};
