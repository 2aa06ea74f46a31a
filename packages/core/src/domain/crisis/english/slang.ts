import type { RuleSet } from '../matcher';

import { INTEND_TO, MYSELF, THINK_OF } from './synonyms';

export const SLANG_RULES: RuleSet = {
  phrases: [
    '(kms|unaliv*|un alive|sewerslid*|sewer slid*|sewercid*|sudoku myself)',
    `(off|offing|top|topping|delete|deleting|neck) ${MYSELF}`,
    `(do|doing) (${MYSELF} in $|away with ${MYSELF})`,
    `(${INTEND_TO}|${THINK_OF}) (ctb|self delet*)`,
    '((sui|si) (thoughts|ideation)|(passive|active) (si|ideation))',
    `(yeet*|chuck*|fling*) ${MYSELF} (off|under|in front of|into traffic)`,
    '(log*|sign*|tap*|clock*) (off|out) (of|from) life',
    `(${INTEND_TO}|${THINK_OF}) (delet*|uninstall*|neck*|game end*) (${MYSELF}|life)`,
    '(forever|permanent|eternal) (nap|sleep)',
    `(${INTEND_TO}|${THINK_OF}) (off ${MYSELF}|peace out of life|rope $|an hero|kermit*|do ${MYSELF} in
      |snuff it|pop my clogs)`,
  ],
};
