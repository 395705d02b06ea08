/** The time at which every Jest and Playwright test starts: a Saturday morning in Japan. */
export const START_TIME = '2027-05-01T09:41:00+09:00';
