import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../config/routes.js';
import { SECTIONS } from '../../config/sections.js';
import { awaitsAnswer } from '../../config/taskState.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useLinkObstacle } from '../../hooks/useLinkObstacle.js';
import { useNow } from '../../hooks/useNow.js';
import { joinDetails } from '../../i18n/formats.js';
import { SPACE } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Tile, TileHead } from './Tile.js';

const NARROWEST_TILE = 200;

function SectionTile({ section, title, figure, detail, isGrey = false }) {
  const { t } = useTranslation();
  const { textScale } = useLayout();
  const accent = isGrey ? 'slate' : SECTIONS[section].accent;
  return (
    <Tile
      accent={accent}
      onPress={() => router.navigate(ROUTES[section]())}
      style={[styles.tile, { width: NARROWEST_TILE * textScale }]}
    >
      <TileHead icon={SECTIONS[section].icon} accent={accent} title={figure} variant="figure" />
      <View>
        <AppText variant="strong">{title ?? t(`common.sections.${section}`)}</AppText>
        <AppText variant="detail">{detail}</AppText>
      </View>
    </Tile>
  );
}

function OnlineTile({ links }) {
  const { t } = useTranslation();
  const obstacleOf = useLinkObstacle();
  const available = links.filter((link) => obstacleOf(link) === null);
  if (available.length > 0) {
    return (
      <SectionTile
        section="online"
        figure={available.length}
        detail={joinDetails(...available.map((link) => link.label))}
      />
    );
  }
  const reason =
    links.length > 0 ? t(`online.obstacles.${obstacleOf(links[0])}`) : t('status.tiles.noLinks');
  return <SectionTile section="online" detail={reason} isGrey />;
}

export function SectionTiles({ home, style }) {
  const { t } = useTranslation();
  const now = useNow();
  const { shownCount, hiddenCount } = home.newDocuments;
  return (
    <View style={[styles.grid, style]}>
      <SectionTile
        section="newDocuments"
        figure={shownCount}
        detail={
          hiddenCount > 0
            ? t('status.tiles.hiddenByFilter', { count: hiddenCount })
            : t('status.tiles.newDocuments')
        }
      />
      <SectionTile
        section="workflows"
        title={t('status.tiles.openWorkflows')}
        figure={home.tasks.filter((task) => awaitsAnswer(task, now)).length}
        detail={t('status.tiles.workflows')}
      />
      <SectionTile section="news" figure={home.newsCount} detail={t('status.tiles.news')} />
      <SectionTile
        section="decisions"
        figure={home.openDecisionCount}
        detail={t('council.decisions.stillOpen')}
      />
      <OnlineTile links={home.links} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: SPACE.m,
  },
  // Low enough for five to fit an iPad's height together with the sync strip.
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
    paddingVertical: SPACE.m,
    gap: SPACE.xs,
  },
});
