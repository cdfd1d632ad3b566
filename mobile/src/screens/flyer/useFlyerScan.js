import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { useDescribeError } from '../../hooks/useDescribeError.js';
import { useSession } from '../../hooks/useSession.js';
import { readScanDrafts, recognizeFlyer } from '../../store/flyer.js';

const INITIAL_SCAN = { phase: 'idle' };

/** `scan.phase` is 'idle', 'reading', 'failed' (with errorMessage), 'empty' or 'review' (with drafts). */
export function useFlyerScan() {
  const { t } = useTranslation();
  const session = useSession();
  const { files, pickers } = session.services;
  const describeError = useDescribeError();
  const [scan, setScan] = useState(INITIAL_SCAN);
  const scanCountRef = useRef(0);

  // The picker's copy can hold GPS tags. It is needed only while the screen shows it.
  const imageUri = scan.image?.uri;
  useEffect(() => imageUri && (() => files.deleteTemporaryFile(imageUri)), [files, imageUri]);

  async function runScan({ image, text }) {
    const scanNumber = (scanCountRef.current += 1);
    const setResult = (result) => scanNumber === scanCountRef.current && setScan({ image, text, ...result });
    setResult({ phase: 'reading' });
    try {
      const lines = image ? await recognizeFlyer(session, image) : [text];
      const drafts = readScanDrafts(session, lines, { defaultTitle: t('flyer.defaultTitle') });
      setResult({ phase: drafts.length > 0 ? 'review' : 'empty', drafts });
    } catch (error) {
      setResult({ phase: 'failed', errorMessage: describeError(error) });
    }
  }

  const [scanPickedImage] = useAction(async (imagesPromise) => {
    const [image] = await imagesPromise;
    if (image) await runScan({ image });
  });

  const resumeInterruptedPick = useEffectEvent(() => scanPickedImage(pickers.getInterruptedImages()));
  useEffect(() => {
    resumeInterruptedPick();
  }, []);

  return {
    scan,
    scanPhoto: (source) => scanPickedImage(pickers.pickImages({ source })),
    scanText: (text) => runScan({ text }),
    retryScan: () => runScan(scan),
    resetScan() {
      scanCountRef.current += 1;
      setScan(INITIAL_SCAN);
    },
  };
}
