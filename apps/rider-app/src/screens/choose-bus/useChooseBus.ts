import {
  isSameRouteCode,
  parseSpokenRouteCode,
  searchRoutes,
  type RouteOption,
} from '@buscue/core';
import type { Stop } from '@buscue/types';
import { useState } from 'react';

import { useRouteOptions } from '../../hooks/useRouteOptions';
import { useAppNavigation } from '../../navigation/navigation.types';
import { useRuntime } from '../../runtime/runtime.hooks';
import { useVoiceInput } from '../../voice/useVoiceInput';

export interface SpokenCode {
  transcript: string;
  code: string;
}

export function useChooseBus(stop: Stop) {
  const { watchController } = useRuntime();
  const navigation = useAppNavigation();
  const routes = useRouteOptions(stop.id);
  const [text, setText] = useState('');
  const [spokenCode, setSpokenCode] = useState<SpokenCode | null>(null);

  const voice = useVoiceInput((transcript) => {
    const stopRouteCodes = routes.options.map((option) => option.code);
    const code = parseSpokenRouteCode(transcript, stopRouteCodes);
    if (code !== null) setSpokenCode({ transcript, code });
    return code !== null;
  });

  function findExactMatches(code: string): RouteOption[] {
    return routes.options.filter((option) => isSameRouteCode(option.code, code));
  }

  function watchRoute(option: RouteOption) {
    navigation.replace('ArrivalWatch');
    watchController.startWatch(stop, option);
  }

  return {
    routes,
    text,
    result: searchRoutes(text, routes.options),
    voice,
    spokenCode,
    findExactMatches,
    watchRoute,
    changeText(value: string) {
      voice.reset();
      setText(value);
    },
    /** Starts the watch when exactly one route has `code`, and lists the choices otherwise. */
    submit(code: string) {
      const [match, ...otherMatches] = findExactMatches(code);
      if (match && otherMatches.length === 0) return watchRoute(match);
      setSpokenCode(null);
      setText(code);
    },
    rejectSpokenCode: () => setSpokenCode(null),
  };
}

export type BusChooser = ReturnType<typeof useChooseBus>;
