/** The blocks for a heading and its paragraphs. */
export function section(heading, ...paragraphs) {
  return [
    { type: 'heading', text: heading },
    ...paragraphs.map((text) => ({ type: 'paragraph', text })),
  ];
}
