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

  async deleteOpenWorkout() {
    await this.getButton('Delete workout').click();
    await this.answerDialog('Delete workout');
  }
}
