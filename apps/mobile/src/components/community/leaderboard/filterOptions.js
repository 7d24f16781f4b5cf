import { METRIC_NAMES, PERIOD_NAMES } from '../../../domain/community/boards';
import { LEVEL_NAMES } from '../../../domain/profile/profile';

const toOptions = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

export const ALL_COUNTRIES = { value: null, label: 'Worldwide' };
export const ALL_LEVELS = { value: null, label: 'All levels' };

export const METRIC_OPTIONS = toOptions(METRIC_NAMES);
export const PERIOD_OPTIONS = toOptions(PERIOD_NAMES);
export const LEVEL_OPTIONS = [ALL_LEVELS, ...toOptions(LEVEL_NAMES)];
