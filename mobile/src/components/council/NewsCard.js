import { useFormats } from '../../hooks/useFormats.js';
import { AppText } from '../common/AppText.js';
import { Group } from '../common/Group.js';
import { Row } from '../common/Row.js';
import { PaperRow } from './PaperRow.js';

export function NewsCard({ news }) {
  const formats = useFormats();
  return (
    <Group>
      <Row title={news.title} detail={formats.date(news.publishedAt)}>
        {news.body ? <AppText>{news.body}</AppText> : null}
      </Row>
      {news.papers.map((paper) => (
        <PaperRow key={paper.id} paper={paper} among={{ newsId: news.id }} />
      ))}
    </Group>
  );
}
