import { joinDetails } from '../../i18n/formats.js';

export const itemLabelOf = (t, { itemNumber }) =>
  itemNumber ? t('council.itemNumber', { number: itemNumber }) : null;

/** What a paper stands under: "Item 4 · Cycle path", or the title of its meeting or news item. */
export const headingOf = (t, paper) => joinDetails(itemLabelOf(t, paper), paper.heading);
