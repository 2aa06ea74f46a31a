import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';

export function PasswordField(props: ComponentProps<typeof TextField>): ReactNode {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Box>
      <TextField
        secureTextEntry={!isVisible}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        {...props}
      />
      <SwitchRow title={t('password.show')} isOn={isVisible} onChange={setIsVisible} />
    </Box>
  );
}
