import { Group } from '../common/Group.js';
import { PaperRow } from './PaperRow.js';

export function PaperGroup({ title, papers, among }) {
  if (papers.length === 0) return null;
  return (
    <Group title={title}>
      {papers.map((paper) => (
        <PaperRow key={paper.id} paper={paper} among={among} />
      ))}
    </Group>
  );
}
