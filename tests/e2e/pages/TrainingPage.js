import { AppPage } from './AppPage';

/** Home, the assessment, the plan screen and the workout picker. */
export class TrainingPage extends AppPage {
  constructor(page) {
    super(page);
    this.todayCard = page.getByRole('group', { name: 'Today’s workout' });
    this.weekCard = page.getByRole('group', { name: 'This week' });
    this.planChange = page.getByRole('group', { name: 'Plan change' });
    this.planDays = page.getByRole('listitem');
    this.rating = page.getByRole('status', { name: 'Rating' });
  }

  /** Returns the button whose name starts with `prefix`, such as a picker option. */
  getOption(prefix) {
    return this.page.getByRole('button', { name: new RegExp(`^${prefix}`) });
  }

  getRadio(prefix) {
    return this.page.getByRole('radio', { name: new RegExp(`^${prefix}`) });
  }
}
