import {
  type Influence,
  MAX_INFLUENCE_LABEL_LENGTH,
  normalizeLabel,
  POLARITIES,
  type Polarity,
  validateInfluenceLabel,
} from '@leeward/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { DiscardSheet } from '../../../components/DiscardSheet';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useInfluences } from '../../../hooks/useInfluences';
import { useServices } from '../../../providers/contexts';

import { POLARITY_ICONS } from './polarityIcons';
import { useInfluenceActions } from './useInfluenceActions';

function PolarityField({
  value,
  onChange,
}: {
  value: Polarity;
  onChange: (polarity: Polarity) => void;
}): ReactNode {
  const { t } = useTranslation('influences');
  return (
    <>
      <Text variant="bodyStrong">{t('polarity')}</Text>
      <ChipGroup>
        {POLARITIES.map((polarity) => (
          <Chip
            key={polarity}
            role="radio"
            label={t(`polarities.${polarity}`)}
            tone={polarity}
            icon={POLARITY_ICONS[polarity]}
            isSelected={polarity === value}
            onPress={() => onChange(polarity)}
          />
        ))}
      </ChipGroup>
    </>
  );
}

interface InfluenceSheetProps {
  /** The influence to edit. Without it, the sheet adds one. */
  influence?: Influence;
  initialPolarity: Polarity;
  /** Receives the influence's id after a change, and nothing after a dismissal. */
  onClose: (influenceId?: string) => void;
}

export function InfluenceSheet({ influence, initialPolarity, onClose }: InfluenceSheetProps): ReactNode {
  const { t } = useTranslation(['influences', 'common']);
  const { createId } = useServices();
  const otherInfluences = useInfluences().filter(({ id }) => id !== influence?.id);
  const { submitInfluence, requestDeletion, isSaving, isDeletionRefused } = useInfluenceActions(onClose);
  const [text, setText] = useState(influence?.label ?? '');
  const [polarity, setPolarity] = useState(initialPolarity);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const label = normalizeLabel(text);
  const isArchived = influence?.archived ?? false;
  const error = validateInfluenceLabel(text, otherInfluences);

  function submitForm(archived = isArchived, confirmation?: string): void {
    setHasSubmitted(true);
    if (!error) submitInfluence({ id: influence?.id ?? createId(), label, polarity, archived }, confirmation);
  }

  function requestClose(): void {
    if (label === (influence?.label ?? '')) onClose();
    else setIsConfirmingDiscard(true);
  }

  if (isConfirmingDiscard)
    return <DiscardSheet onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />;

  return (
    <Sheet title={t(influence ? 'editTitle' : 'newTitle')} onClose={requestClose}>
      <TextField
        label={t('label')}
        placeholder={t(`placeholders.${polarity}`)}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => submitForm()}
        returnKeyType="done"
        autoFocus={!influence}
        error={
          hasSubmitted && error
            ? t(`labelErrors.${error}`, { maxLength: MAX_INFLUENCE_LABEL_LENGTH })
            : undefined
        }
      />
      <PolarityField value={polarity} onChange={setPolarity} />
      {isDeletionRefused && <Notice tone="negative" message={t('deletionRefused')} />}
      <Button label={t('common:save')} isBusy={isSaving} onPress={submitForm} />
      {influence && (
        <Row flexWrap="wrap">
          <Button
            variant="secondary"
            flexGrow={1}
            label={t(isArchived ? 'restore' : 'archive')}
            onPress={() => submitForm(!isArchived, t(isArchived ? 'restored' : 'archived'))}
          />
          <Button
            variant="danger"
            flexGrow={1}
            label={t('common:delete')}
            onPress={() => requestDeletion(influence)}
          />
        </Row>
      )}
    </Sheet>
  );
}
