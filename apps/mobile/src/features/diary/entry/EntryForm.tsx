import { type DiaryEntryFields, parseEntryDraft, POLARITIES } from '@leeward/core';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { ListCard } from '../../../components/ListCard';
import { RatingCard } from '../../../components/RatingCard';
import { ScrollBody } from '../../../components/ScrollBody';
import { SwitchRow } from '../../../components/SwitchRow';
import { useRevealLastField } from '../../../hooks/useRevealLastField';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useToday } from '../../../hooks/useToday';
import { useStores } from '../../../providers/contexts';
import { DiaryStorageNotice } from '../components/DiaryStorageNotice';

import { InfluencePicker } from './InfluencePicker';
import { getLevelBand } from './levelBands';
import { NoteField } from './NoteField';
import type { EntryDraftProps } from './useEntryDraft';

function LevelCard({ draft, onChange, hasError }: EntryDraftProps & { hasError: boolean }): ReactNode {
  const { t } = useTranslation('diary');
  const { anxietyLevel, date, episode } = draft;
  return (
    <RatingCard
      label={t(date === null && !episode ? 'levelQuestion' : 'pastLevelQuestion')}
      description={anxietyLevel === null ? t('levelHint') : t(`levels.${getLevelBand(anxietyLevel)}`)}
      value={anxietyLevel}
      onChange={(level) => onChange({ anxietyLevel: level })}
      minimumLabel={t('lowestLevel')}
      maximumLabel={t('highestLevel')}
      error={hasError ? t('levelRequired') : undefined}
    />
  );
}

function DetailsCard({ draft, onChange }: EntryDraftProps): ReactNode {
  const { t } = useTranslation('diary');
  const today = useToday();
  const date = draft.date ?? today;
  return (
    <ListCard>
      <SwitchRow
        title={t('episodeSwitch')}
        isOn={draft.episode}
        onChange={(episode) => onChange({ episode })}
      />
      <DateField
        label={t('date')}
        value={date}
        // An entry from a time zone farther east can be dated after today.
        maximumDate={date > today ? date : today}
        onChange={(pickedDate) => onChange({ date: pickedDate === today ? null : pickedDate })}
      />
    </ListCard>
  );
}

/** A rejection is shown to the user and leaves the draft as it is. */
type SubmitHandler = (fields: DiaryEntryFields) => Promise<void>;

interface EntryFormProps extends EntryDraftProps {
  submitLabel: string;
  onSubmit: SubmitHandler;
  /** A second button that submits the same draft. */
  secondaryAction?: { label: string; icon: LucideIcon; onSubmit: SubmitHandler };
  header?: ReactNode;
}

export function EntryForm({
  draft,
  onChange,
  submitLabel,
  onSubmit,
  secondaryAction,
  header,
}: EntryFormProps): ReactNode {
  const hasInfluences = useStore(useStores().influences).status === 'ready';
  const scrollRef = useRef<ScrollView>(null);
  const [noteRef, scrollProps] = useRevealLastField(scrollRef);
  const [hasFailedValidation, setHasFailedValidation] = useState(false);

  const [submitDraft, isSaving] = useSaveAction(async (handleSubmit: SubmitHandler) => {
    const fields = parseEntryDraft(draft, new Date());
    setHasFailedValidation(fields === null);
    const isNoteInvalid = fields === null && draft.anxietyLevel !== null;
    if (isNoteInvalid) return scrollRef.current?.scrollToEnd();

    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0 });
    if (fields) await handleSubmit(fields);
  });

  return (
    <>
      <ScrollBody ref={scrollRef} {...scrollProps}>
        <DiaryStorageNotice />
        {header}
        <LevelCard
          draft={draft}
          onChange={onChange}
          hasError={hasFailedValidation && draft.anxietyLevel === null}
        />
        {hasInfluences &&
          POLARITIES.map((polarity) => (
            <InfluencePicker
              key={polarity}
              polarity={polarity}
              selectedIds={draft.influenceIds}
              onChange={(influenceIds) => onChange({ influenceIds })}
            />
          ))}
        <DetailsCard draft={draft} onChange={onChange} />
        <NoteField ref={noteRef} value={draft.note} onChange={(note) => onChange({ note })} />
      </ScrollBody>
      <ActionBar>
        {secondaryAction && (
          <Button
            variant="secondary"
            size="small"
            icon={secondaryAction.icon}
            label={secondaryAction.label}
            isDisabled={isSaving}
            onPress={() => submitDraft(secondaryAction.onSubmit)}
          />
        )}
        <Button label={submitLabel} isBusy={isSaving} onPress={() => submitDraft(onSubmit)} />
      </ActionBar>
    </>
  );
}
