import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectBodies, selectOnlyOwnBodies } from '../../db/bodyFilter.js';
import { useServices } from '../../hooks/useRuntime.js';
import { groupBodies } from '../../services/account/groupBodies.js';
import { COLORS } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Column } from '../common/Column.js';
import { EmptyState } from '../common/EmptyState.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { Group } from '../common/Group.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Row.js';
import { TextField } from '../common/TextField.js';
import { Wrap } from '../common/Wrap.js';

function BodyRow({ body, onToggle }) {
  const isSelected = Boolean(body.selected);
  const box = isSelected ? { name: 'checkbox', color: COLORS.primary } : { name: 'square-outline' };
  return (
    <Row
      role="checkbox"
      aria-label={body.name}
      aria-checked={isSelected}
      leading={<Icon size={26} {...box} />}
      title={body.name}
      trailing={null}
      onPress={onToggle}
    />
  );
}

/** The multi-select of bodies. During a search, All and None act on the bodies found. */
export function BodyFilter({ bodies }) {
  const { t, i18n } = useTranslation();
  const { db, downloads } = useServices();
  const [query, setQuery] = useState('');
  const [error, setError] = useState(null);
  const groups = groupBodies(bodies, { query, language: i18n.language });
  const found = groups.flatMap((group) => group.bodies);
  const scope = found.length < bodies.length ? 'found' : 'whole';
  const selected = bodies.filter((body) => body.selected).length;

  // Not useAction, which would drop a tick made while the one before is still being stored.
  function store(work, ...args) {
    setError(null);
    db.write(work, ...args)
      .then(() => downloads.replan())
      .catch(setError);
  }
  const select = (chosen, isSelected) =>
    store(selectBodies, { ids: chosen.map((body) => body.id), isSelected });

  return (
    <Column>
      <AppText variant="detail">{t('settings.filter.explanation')}</AppText>
      <TextField
        label={t('settings.filter.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
      />
      {found.length === 0 ? (
        <EmptyState
          icon="search"
          accent="slate"
          message={t('settings.filter.noMatch')}
          action={{ label: t('settings.filter.clearSearch'), onPress: () => setQuery('') }}
        />
      ) : (
        <Wrap>
          <Button
            kind="secondary"
            label={t(`settings.filter.${scope}.all`)}
            onPress={() => select(found, true)}
          />
          <Button
            kind="secondary"
            label={t(`settings.filter.${scope}.none`)}
            onPress={() => select(found, false)}
          />
          <Button
            kind="secondary"
            label={t('settings.filter.onlyMine')}
            disabled={!bodies.some((body) => body.isMember)}
            onPress={() => store(selectOnlyOwnBodies)}
          />
          <AppText variant="detail" aria-live="polite">
            {t('settings.filter.count', { selected, total: bodies.length })}
          </AppText>
        </Wrap>
      )}
      <ErrorBanner error={error} />
      {groups.map((group) => (
        <Group key={group.name} title={t(`settings.filter.${group.name}`)}>
          {group.bodies.map((body) => (
            <BodyRow key={body.id} body={body} onToggle={() => select([body], !body.selected)} />
          ))}
        </Group>
      ))}
    </Column>
  );
}
