import { colors } from '../../../apps/mobile/src/config/theme';
import { AppPage } from './AppPage';

/** The Progress tab, History and a workout's detail. */
export class ProgressPage extends AppPage {
  getChart(title) {
    return this.page.getByRole('group', { name: title, exact: true });
  }

  /** Returns the list row whose text matches `namePattern`. */
  getRow(namePattern) {
    return this.page.getByRole('button', { name: namePattern });
  }

  selectPeriod(name) {
    return this.page.getByRole('radio', { name }).click();
  }

  async tapChartPoint(title, { index, pointCount }) {
    const plot = this.getChart(title).getByRole('slider');
    const { width, height } = await plot.boundingBox();
    await plot.click({ position: { x: ((index + 0.5) / pointCount) * width, y: height / 2 } });
  }

  /** Returns the x coordinate of each drawn bar. A bar has no role, so its fill identifies it. */
  getBarCenters(title) {
    return this.getChart(title)
      .locator('div')
      .evaluateAll(
        (elements, fill) =>
          elements
            .filter((element) => getComputedStyle(element).backgroundColor === fill)
            .map((element) => element.getBoundingClientRect())
            .filter(({ height }) => height > 0)
            .map(({ x, width }) => x + width / 2),
        colors.fillStrong,
      );
  }

  async deleteOpenWorkout() {
    await this.getButton('Delete workout').click();
    await this.answerDialog('Delete workout');
  }
}
