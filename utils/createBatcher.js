/**
 * Processes the first item at once. Later items form one batch, which starts intervalMs after
 * the promise of the previous processBatch call has resolved.
 *
 * @param {{intervalMs: number, processBatch: (items: any[]) => Promise<void>}} options
 */
export const createBatcher = ({intervalMs, processBatch}) => {
    const items = [];
    let state = 'idle';
    let timer;

    const processItems = async () => {
        if (items.length === 0) {
            state = 'idle';
            return;
        }
        state = 'busy';
        await processBatch(items.splice(0));
        if (state === 'busy') {
            timer = setTimeout(processItems, intervalMs);
        }
    };

    return {
        addItem: item => {
            items.push(item);
            if (state === 'idle') {
                processItems();
            }
        },
        stopProcessing: () => {
            state = 'stopped';
            clearTimeout(timer);
        }
    };
};
