export default {
  types: { highlight: 'Highlight', annotation: 'Annotation', margin: 'Margin note' },
  hints: {
    highlight: 'Drag over the text. Two fingers move the page.',
    annotation: 'Tap the page where the annotation belongs.',
  },
  color: 'Colour',
  colors: { yellow: 'Yellow', green: 'Green', blue: 'Blue', pink: 'Pink' },

  none: 'No notes yet',
  noneHint: 'Highlight a passage, or add an annotation or a margin note, while you read a paper.',
  selected: 'Selected note',
  share: 'Share with my group',
  sharedBy: 'Shared by {{name}}',
  edit: 'Edit note',
  delete: 'Delete note',
  marks: {
    conflict: 'Conflict copy',
    isOnEarlierVersion: 'From an earlier version',
    isOnNewerVersion: 'On a newer version',
    isPaperGone: 'Paper no longer available',
  },
  conflictHint: 'This note was changed on two tablets. The other text is kept here.',
  refused: 'Not accepted by the server',

  text: 'Note text',
  savedAsTyped: 'Page {{page}} · Saved as you type',
  notSaved: 'The latest change is not saved yet.',
  tooLong_one: 'Not saved: the text is 1 character too long. A note holds 4,000.',
  tooLong_other: 'Not saved: the text is {{count}} characters too long. A note holds 4,000.',
  confirmDelete: {
    title: 'Delete this note?',
    message: 'Its text cannot be brought back.',
    confirm: 'Delete',
  },
  confirmDiscard: {
    title: 'Discard the unsaved text?',
    message: 'Your latest change could not be saved. Cancel to go on writing.',
    confirm: 'Discard',
  },
};
