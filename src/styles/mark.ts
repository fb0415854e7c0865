/** The app's mark, five rounded bars, as one SVG path. The icon files are drawn from it too. */
export const MARK = {
  viewBox: '0 0 48 48',
  path: 'M6 21v6M15 14v20M24 5v38M33 16v16M42 22v4',
  strokeWidth: 5,
};
