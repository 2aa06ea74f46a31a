import { createEslintConfig } from '@leeward/config/eslint.mjs';

export default createEslintConfig(import.meta.dirname);
