import { useEffect } from 'react';
import { AppState } from 'react-native';

import { toDay } from '../../domain/progress/calendarDay';
import { logger } from '../../utils/logger';
import { updateWidgets } from '../../widgets/homeScreenWidgets';
import { useWidgetData } from './useWidgetData';

function refreshWidgets(widgetData) {
  updateWidgets(widgetData, toDay(Date.now())).catch((error) =>
    logger.error('updateWidgets failed', error),
  );
}

/** Refreshes the home screen widgets at launch, and whenever the sessions or the plan change. */
export function useWidgetRefresh() {
  const widgetData = useWidgetData();

  useEffect(() => {
    if (!widgetData) return undefined;
    refreshWidgets(widgetData);
    // The time zone may have changed in the background, which moves every midnight in the timeline.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshWidgets(widgetData);
    });
    return () => subscription.remove();
  }, [widgetData]);
}
