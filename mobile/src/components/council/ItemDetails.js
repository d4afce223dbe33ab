import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats.js';
import { joinDetails } from '../../i18n/formats.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { Column } from '../common/Column.js';
import { EmptyState } from '../common/EmptyState.js';
import { Group } from '../common/Group.js';
import { Heading } from '../common/Heading.js';
import { Row } from '../common/Row.js';
import { Wrap } from '../common/Wrap.js';
import { ItemPublicity } from './ItemPublicity.js';
import { PaperGroup } from './PaperGroup.js';
import { PaperRow } from './PaperRow.js';

function Draft({ draft, itemTitle, among }) {
  const { t } = useTranslation();
  const needsTitle = draft.title !== itemTitle || draft.papers.length === 0;
  return (
    <Group title={t('council.kinds.draft')}>
      {needsTitle ? <Row title={draft.title} /> : null}
      {draft.papers.map((paper) => (
        <PaperRow key={paper.id} paper={paper} among={among} />
      ))}
    </Group>
  );
}

function Deliberations({ steps }) {
  const { t } = useTranslation();
  const formats = useFormats();
  if (steps.length === 0) return null;
  return (
    <Group title={t('council.deliberations')}>
      {steps.map(({ bodyName, date, result }, index) => (
        <Row
          key={index}
          title={bodyName}
          detail={joinDetails(date ? formats.date(date) : t('council.noDate'), result)}
        />
      ))}
    </Group>
  );
}

function Decision({ text }) {
  const { t } = useTranslation();
  return (
    <>
      <Heading title={t('council.kinds.decision')} />
      <Card isPadded>
        <AppText>{text}</AppText>
      </Card>
    </>
  );
}

export function ItemDetails({ item }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const among = { meetingId: item.meetingId, itemId: item.id };
  const isBare = !item.draft && !item.decisionText && item.papers.length === 0;

  return (
    <Column>
      <Card isPadded>
        <AppText variant="title" role="heading">
          {item.title}
        </AppText>
        <AppText variant="detail">
          {joinDetails(item.meetingTitle, formats.date(item.start))}
        </AppText>
        <Wrap>
          {item.draft?.reference ? (
            <AppText variant="detail">{item.draft.reference}</AppText>
          ) : null}
          <ItemPublicity item={item} />
        </Wrap>
      </Card>
      {item.draft ? <Draft draft={item.draft} itemTitle={item.title} among={among} /> : null}
      <PaperGroup title={t('council.itemPapers')} papers={item.papers} among={among} />
      <Deliberations steps={item.draft?.deliberations ?? []} />
      {item.decisionText ? <Decision text={item.decisionText} /> : null}
      {isBare ? (
        <EmptyState icon="document-text" accent="slate" message={t('council.noItemPapers')} />
      ) : null}
    </Column>
  );
}
