/** The yard lamp, as filled SVG paths in a 100 by 100 view box. The app icons are drawn from it. */
export const LOGO_PATHS = {
  lamp: [
    'M47.5 18.5a2.5 2.5 0 0 1 5 0V26h-5z',
    'M44 25h12a2.5 2.5 0 0 1 2.5 2.5v4.2C67.8 34.6 74.6 41.6 76 50.5A3 3 0 0 1 73 54H27a3 3 0 0 1-3-3.5c1.4-8.9 8.2-15.9 17.5-18.8v-4.2A2.5 2.5 0 0 1 44 25z',
    'M40.5 57h19a9.5 9.5 0 0 1-19 0z',
  ].join(''),
  beam: 'M29 57h42l17 35H12z',
};

export const LOGO_BACKGROUND_COLORS = ['#1e293b', '#020817'] as const;
