import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

/** Shows the polarity without relying on colour. */
export const POLARITY_ICONS = { positive: Plus, negative: Minus };
