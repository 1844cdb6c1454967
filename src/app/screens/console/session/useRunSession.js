import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {openRunSession} from 'core/playback/openRunSession';
import {useProgramLoader} from 'app/hooks/useProgramLoader';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';

/**
 * Opens a run session, and closes it when the component unmounts.
 * @param {import('core/program/programRef').ProgramRef} programRef
 * @param {import('core/program/programRef').ProgramRef} [diskRef]
 * @param {'start'} [debug] See `openRunSession`.
 * @returns {{session?: import('core/playback/RunSession').RunSession, error?: Error, reload: () => void}}
 */
export function useRunSession(programRef, diskRef, debug) {
    const {t} = useTranslation();
    const {showToast} = useToast();
    const services = useServices();
    const loadProgram = useProgramLoader();
    const [result, setResult] = useState({});
    const [attemptCount, setAttemptCount] = useState(0);

    const openSession = useEffectEvent(() => openRunSession({programRef, diskRef, debug, loadProgram, services}));
    const closeSession = useEffectEvent(async (session) => {
        if (!(await session.close())) {
            showToast(t('saveFailed'), {tone: 'error'});
        }
    });

    useEffect(() => {
        let isCurrent = true;
        const outcome = openSession().then(
            (session) => ({session}),
            (error) => ({error}),
        );
        outcome.then((value) => isCurrent && setResult(value));
        return () => {
            isCurrent = false;
            setResult({});
            outcome.then(({session}) => session && closeSession(session));
        };
    }, [attemptCount, debug, diskRef, programRef]);

    return {...result, reload: () => setAttemptCount(attemptCount + 1)};
}
