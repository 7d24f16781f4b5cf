import { useCallback, useEffect, useState } from 'react';

import { logger } from '../../../utils/logger';
import { listEngineConfigs, loadEngine } from './inferenceEngine';

/**
 * Loads the fastest engine config that works. `rejectEngine(cause)` moves on to the next one, and
 * `config` is undefined once all have failed. `engine` is null while one loads.
 */
export function useInferenceEngine() {
  const [configs, setConfigs] = useState(listEngineConfigs);
  const [loaded, setLoaded] = useState(null);
  const [config] = configs;

  const rejectEngine = useCallback(
    (cause) => {
      logger.error(`Inference failed with ${JSON.stringify(config)}`, cause);
      setConfigs((remaining) => remaining.filter((candidate) => candidate !== config));
    },
    [config],
  );

  useEffect(() => {
    if (config) loadEngine(config).then((engine) => setLoaded({ config, engine }), rejectEngine);
  }, [config, rejectEngine]);

  const engine = config && loaded?.config === config ? loaded.engine : null;
  return { config, engine, rejectEngine };
}
