import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that goes back to the screen from which help was opened, with its unsaved input intact. */
export function useLeaveHelpFlow(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(({ routes }) => {
      const entryIndex = routes.findIndex(({ name }) => name === 'HelpNow' || name === 'TalkDown');
      return StackActions.pop(entryIndex === -1 ? 1 : routes.length - entryIndex);
    });
}
