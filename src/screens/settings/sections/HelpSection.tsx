import { type ReactElement, useState } from 'react';
import { RowGroup } from '../../../components/common/Card';
import { Row } from '../../../components/common/Row';
import { HelpSheet } from '../../../components/help/HelpSheet';
import { formatCountryInSentence } from '../../../domain/crisis';
import { useCrisisRegions } from '../../../hooks/useCrisisRegions';
import { Section } from './Section';

export function HelpSection(): ReactElement {
  const countries = useCrisisRegions().map(region => formatCountryInSentence(region.country));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section title="Help">
      <RowGroup>
        <Row
          icon="earth"
          tone="help"
          title="Crisis country"
          subtitle={`Help for ${countries.join(' and ')}`}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && <HelpSheet startsWithCountryPicker onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
