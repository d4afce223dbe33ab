export default {
  channel: 'Neues aus dem Rat',
  title: 'Neues aus Ihrem Rat',
  body: 'Öffnen Sie Margenda, um zu sehen, was es Neues gibt.',
};
