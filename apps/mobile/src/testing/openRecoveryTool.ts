import { pressControl } from './renderApp';

/** Opens the card with `title` in the last section of the Practice tab. */
export async function openRecoveryTool(title: string): Promise<void> {
  await pressControl('Practice', 'tab');
  await pressControl('Courage', 'tab');
  await pressControl(new RegExp(`^${title}`));
}
