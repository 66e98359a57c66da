export const TABS = {
  strategies: 'Strategies',
  roll: 'Roll',
  box: 'Box',
  sizing: 'Sizing',
  history: 'History',
};
