import {
  BREATHING_FIELDS,
  BREATHING_LIMITS,
  type BreathingField,
  type BreathingSettings,
} from './breathingSettings';

/** The setup form's values as typed. */
export type BreathingForm = Record<BreathingField, string> & { voice: boolean };

export type BreathingFieldError = 'notInteger' | 'belowMinimum' | 'aboveMaximum';

export function toBreathingForm(settings: BreathingSettings): BreathingForm {
  return {
    inhaleS: String(settings.inhaleS),
    holdInS: String(settings.holdInS),
    exhaleS: String(settings.exhaleS),
    holdOutS: String(settings.holdOutS),
    rounds: String(settings.rounds),
    voice: settings.voice,
  };
}

export function validateBreathingField(field: BreathingField, text: string): BreathingFieldError | null {
  if (!/^-?\d+$/.test(text.trim())) return 'notInteger';
  if (Number(text) < BREATHING_LIMITS[field].min) return 'belowMinimum';
  if (Number(text) > BREATHING_LIMITS[field].max) return 'aboveMaximum';
  return null;
}

/** Returns null while any field of `form` is invalid. */
export function parseBreathingForm(form: BreathingForm): BreathingSettings | null {
  if (BREATHING_FIELDS.some((field) => validateBreathingField(field, form[field]))) return null;
  return {
    inhaleS: Number(form.inhaleS),
    holdInS: Number(form.holdInS),
    exhaleS: Number(form.exhaleS),
    holdOutS: Number(form.holdOutS),
    rounds: Number(form.rounds),
    voice: form.voice,
  };
}
