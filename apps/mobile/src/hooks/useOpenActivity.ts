import type { Activity } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the screen on which an activity is done. */
export function useOpenActivity(): (activity: Activity) => void {
  const navigation = useNavigation();

  return ({ kind, refId }) => {
    const openers: Record<Activity['kind'], () => void> = {
      read: () => navigation.navigate('Chapter', { chapterId: refId }),
      practise: () => navigation.navigate('MeasureDetail', { measureId: refId }),
      meditate: () => navigation.navigate('MeditationPlayer', { meditationId: refId }),
      talkdown: () => navigation.navigate('TalkDown', { scriptId: refId }),
      breathe: () =>
        navigation.navigate('Tabs', { screen: 'Practice', params: { section: 'breathing' } }, { pop: true }),
      diary: () =>
        navigation.navigate('Tabs', { screen: 'Diary', params: { section: 'today' } }, { pop: true }),
      review: () => navigation.navigate('EpisodeReview'),
      hierarchy: () => navigation.navigate('ExposureHierarchy'),
      exposure: () => navigation.navigate('ExposureHierarchy'),
      interoceptive: () => navigation.navigate('InteroceptiveExercise', { exerciseId: refId }),
    };
    openers[kind]();
  };
}
