import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { NavigationBar } from './NavigationBar';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { StatusView } from './StatusView';

function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <NavigationBar />
      <ScrollBody>
        <StatusView icon={CircleAlert} title={t('screenError.title')} message={t('screenError.body')}>
          <Button label={t('retry')} onPress={onRetry} />
        </StatusView>
      </ScrollBody>
    </Screen>
  );
}

/** Confines a rendering error to one screen, where Help now stays in the header. */
export class ScreenErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
