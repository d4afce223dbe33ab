export default {
  channel: 'News from the council',
  title: 'News from your council',
  body: 'Open Margenda to see what is new.',
};
