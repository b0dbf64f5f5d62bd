/** The padding that react-native-gifted-charts adds above its plot. */
export const PLOT_TOP_DP = 10;
