export const places = {
  add: 'Add to favourites',
  addAnother: 'Add a place',
  added: '“{{name}}” added to favourites',
  remove: 'Remove from favourites',
  nameLabel: 'Name',
  renameTitle: 'Rename favourite',
  deleteTitle: 'Delete “{{name}}”?',
  deleteMessage: 'It will be removed from your favourites.',
  deleteSyncedMessage:
    'It will be removed from your favourites on all your phones.',
  options: 'Options for {{name}}',
  moveUp: 'Move up',
  moveDown: 'Move down',
  position: 'Number {{number}} of {{count}} in your favourites',
  errors: {
    nameEmpty: 'Enter a name.',
    nameTaken: 'You already have a favourite with this name.',
    limitReached:
      'You have 100 favourites, the most that fit. Delete one in Saved to add another.',
  },
  empty: {
    title: 'No favourites yet',
    message: 'Choose a place, then tap the star beside Start to keep it here.',
    action: 'Find a place',
  },
  backup: {
    title: 'Back up your favourites',
    message: 'Have them on every phone.',
    action: 'Sign in',
  },
  overLimit: {
    title: 'Only 100 favourites are backed up',
    message: 'Delete {{count}} so that the rest are backed up too.',
  },
} as const;
