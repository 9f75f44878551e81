import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { Scanner } from '@/services/scanner';

export interface ScanPage {
  id: string;
  uri: string;
}

type ScannerProblem = 'denied' | 'failed';

/** A list holds the image URIs. */
type ScanResult = string[] | ScannerProblem;

async function runScanner(scanner: Scanner): Promise<ScanResult> {
  try {
    return (await scanner.requestPermission()) ? await scanner.scanPages() : 'denied';
  } catch {
    return 'failed';
  }
}

/**
 * Opens the scanner on mount, and leaves the screen if that first scan is cancelled. Removes the
 * images on unmount, whether or not they were saved.
 */
export function useScanPages() {
  const { idGenerator, scanner } = useServices();
  const navigation = useNavigation();
  // Null until the first scan has pages.
  const [pages, setPages] = useState<ScanPage[] | null>(null);
  const [problem, setProblem] = useState<ScannerProblem | null>(null);
  const [isScanning, setIsScanning] = useState(true);

  function applyResult(result: ScanResult) {
    setIsScanning(false);
    if (typeof result === 'string') return setProblem(result);
    if (pages === null && result.length === 0) {
      if (navigation.isFocused()) navigation.goBack();
      return;
    }
    const newPages = result.map((uri) => ({ id: idGenerator.createId(), uri }));
    setPages((currentPages) => [...(currentPages ?? []), ...newPages]);
  }

  const applyFirstResult = useEffectEvent(applyResult);
  useEffect(() => {
    void runScanner(scanner).then((result) => applyFirstResult(result));
    return () => scanner.removeImages();
  }, [scanner]);

  function addPages() {
    setProblem(null);
    setIsScanning(true);
    void runScanner(scanner).then(applyResult);
  }

  /** Moves `page` to `index` if it is already in the list. */
  function insertPage(page: ScanPage, index: number) {
    setPages((currentPages) => {
      const otherPages = (currentPages ?? []).filter(({ id }) => id !== page.id);
      return [...otherPages.slice(0, index), page, ...otherPages.slice(index)];
    });
  }

  function removePage(page: ScanPage) {
    setPages((currentPages) => (currentPages ?? []).filter(({ id }) => id !== page.id));
  }

  return { pages, problem, isScanning, addPages, insertPage, removePage };
}

export type ScanPages = ReturnType<typeof useScanPages>;
