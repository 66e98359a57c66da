export const ACTIONS = {
  cancel: 'Cancel',
  done: 'Done',
  undo: 'Undo',
  delete: 'Delete',
  help: 'Help',
  settings: 'Settings',
};
