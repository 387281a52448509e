import { joinDetails } from '@hearthfile/domain';
import type { CareBlock, PrintoutRow } from '@hearthfile/pdf';
import { Banner, Card, Row, Section } from '@hearthfile/ui';
import { compact } from 'es-toolkit';
import TriangleAlert from 'lucide-react-native/icons/triangle-exclamation-point';
import type { ReactNode } from 'react';

import { CallButton } from '../common/CallButton';

function describeRow({ cells, details, phoneNumber }: PrintoutRow): string {
  const summaryLine = joinDetails(cells.filter((cell) => cell !== phoneNumber));
  const detailLines = details.map(({ label, text }) => `${label}: ${text}`);
  return compact([summaryLine, phoneNumber, ...detailLines]).join('\n');
}

function SummaryRow({ row }: { row: PrintoutRow }): ReactNode {
  const { title, phoneNumber } = row;
  return (
    <Row
      title={title}
      subtitle={describeRow(row)}
      action={
        phoneNumber !== undefined && <CallButton phoneText={phoneNumber} calleeName={title} />
      }
    />
  );
}

/** Shows on screen a block of the printed emergency summary. */
export function SummaryBlock({ block }: { block: CareBlock }): ReactNode {
  if (block.kind === 'alert') {
    return block.rows.map((row) => (
      <Banner
        key={row.sourceId + row.title}
        tone="danger"
        icon={TriangleAlert}
        title={row.title}
        message={describeRow(row)}
      />
    ));
  }

  return (
    <Section title={block.heading?.text ?? ''}>
      <Card>
        {block.kind === 'text' ? (
          <Row title={block.text} />
        ) : (
          block.rows.map((row) => <SummaryRow key={row.sourceId} row={row} />)
        )}
      </Card>
    </Section>
  );
}
