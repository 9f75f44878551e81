import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/hooks/useServices';

export interface ScanPage {
  id: string;
  uri: string;
}

type ScannerProblem = 'denied' | 'failed';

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

  async function runScanner() {
    try {
      if (!(await scanner.requestPermission())) return setProblem('denied');
      const newPages = (await scanner.scanPages()).map((uri) => ({
        id: idGenerator.createId(),
        uri,
      }));
      if (pages === null && newPages.length === 0) {
        if (navigation.isFocused()) navigation.goBack();
      } else {
        setPages((currentPages) => [...(currentPages ?? []), ...newPages]);
      }
    } catch {
      setProblem('failed');
    } finally {
      setIsScanning(false);
    }
  }

  const runFirstScan = useEffectEvent(runScanner);
  useEffect(() => {
    void runFirstScan();
    return () => scanner.removeImages();
  }, [scanner]);

  function addPages() {
    setProblem(null);
    setIsScanning(true);
    void runScanner();
  }

  /** Puts `page` at `index`, whether or not it is in the list now. */
  function placePage(page: ScanPage, index: number) {
    setPages((currentPages) => {
      const otherPages = (currentPages ?? []).filter(({ id }) => id !== page.id);
      return [...otherPages.slice(0, index), page, ...otherPages.slice(index)];
    });
  }

  function removePage(page: ScanPage) {
    setPages((currentPages) => (currentPages ?? []).filter(({ id }) => id !== page.id));
  }

  return { pages, problem, isScanning, addPages, placePage, removePage };
}

export type ScanPages = ReturnType<typeof useScanPages>;
