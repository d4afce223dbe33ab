import { FlatList, ScrollView, SectionList, StyleSheet } from 'react-native';
import { SIZES, SPACE } from '../../theme/index.js';
import { Heading } from './Heading.js';

// The scrolling body of a screen, at a readable line length, in three forms.

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: SIZES.readableWidth,
    alignSelf: 'center',
    padding: SPACE.l,
    gap: SPACE.m,
  },
  header: { gap: SPACE.m },
});

const SCROLLING = { contentContainerStyle: styles.column, keyboardShouldPersistTaps: 'handled' };
const LISTING = { ...SCROLLING, ListHeaderComponentStyle: styles.header };

const renderHeading = ({ section }) => <Heading title={section.title} />;

export const Column = (props) => <ScrollView {...SCROLLING} {...props} />;

export const ColumnList = (props) => <FlatList {...LISTING} {...props} />;

export const ColumnSections = (props) => (
  <SectionList
    {...LISTING}
    stickySectionHeadersEnabled={false}
    renderSectionHeader={renderHeading}
    {...props}
  />
);
