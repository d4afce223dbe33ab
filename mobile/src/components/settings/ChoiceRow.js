import { useState } from 'react';
import { COLORS } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Row.js';
import { Rows } from '../common/Rows.js';
import { Sheet } from '../common/Sheet.js';
import { ValueRow } from './ValueRow.js';

/** A setting with a few values. A tap opens a sheet with the current one ticked. */
export function ChoiceRow({ title, detail, options, labelOf, setting }) {
  const [isOpen, setIsOpen] = useState(false);

  function choose(option) {
    setIsOpen(false);
    if (option !== setting.value) setting.change(option);
  }

  return (
    <>
      <ValueRow
        title={title}
        detail={detail}
        value={labelOf(setting.value)}
        onPress={() => setIsOpen(true)}
      >
        <ErrorBanner error={setting.error} />
      </ValueRow>
      {isOpen ? (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <AppText variant="detail">{detail}</AppText>
          <Card role="radiogroup" aria-label={title}>
            <Rows>
              {options.map((option) => (
                <Row
                  key={option}
                  role="radio"
                  aria-checked={option === setting.value}
                  title={labelOf(option)}
                  trailing={
                    option === setting.value ? (
                      <Icon name="checkmark" color={COLORS.primary} />
                    ) : null
                  }
                  onPress={() => choose(option)}
                />
              ))}
            </Rows>
          </Card>
        </Sheet>
      ) : null}
    </>
  );
}
