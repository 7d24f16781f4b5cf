import { expect } from '@playwright/test';

import { AppPage } from './AppPage';

const DRAG_STEP_COUNT = 12;

export class CreatorPage extends AppPage {
  constructor(page) {
    super(page);
    this.nameField = page.getByLabel('Workout name');
    this.blocks = page.getByRole('group', { name: /^Block \d+/ });
    this.saveButton = this.getButton('Save workout');
  }

  getAmountField(index) {
    return this.blocks.nth(index).getByRole('textbox');
  }

  /** `kind` is 'reps', 'timed' or 'rest'. */
  async addBlock(kind, amountText) {
    const index = await this.blocks.count();
    await this.getButton(`Add ${kind} block`).click();
    await this.getAmountField(index).fill(amountText);
  }

  async expectAmounts(expected) {
    const readAmounts = () =>
      this.blocks.getByRole('textbox').evaluateAll((inputs) => inputs.map(({ value }) => value));
    await expect.poll(readAmounts).toEqual(expected);
  }

  async dragBlock(fromIndex, toIndex) {
    const { mouse } = this.page;
    const handles = this.page.getByTestId('drag-handle');
    await handles.nth(fromIndex).hover();
    const targetBox = await handles.nth(toIndex).boundingBox();

    await mouse.down();
    // The other blocks fade once the drag is active.
    await expect.poll(() => this.#isFaded(toIndex)).toBe(true);
    await mouse.move(targetBox.x + targetBox.width / 2, targetBox.y + targetBox.height / 2, {
      steps: DRAG_STEP_COUNT,
    });
    await expect
      .poll(async () => (await handles.nth(toIndex).boundingBox()).y)
      .not.toBe(targetBox.y);
    await mouse.up();
  }

  #isFaded(index) {
    return this.blocks
      .nth(index)
      .evaluate((block) => block.closest('[style*="opacity: 0."]') !== null);
  }
}
