/** The space above a plot. It is fixed, so that labels drawn over the plot line up with it. */
export const PLOT_TOP_DP = 10;
