import {useState} from 'react';

/**
 * @param {() => Promise<void>} refreshContent Must not reject.
 * @returns {{refreshing: boolean, onRefresh: () => Promise<void>}} The pull-to-refresh props of a list.
 */
export function usePullToRefresh(refreshContent) {
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function handleRefresh() {
        setIsRefreshing(true);
        await refreshContent();
        setIsRefreshing(false);
    }

    return {refreshing: isRefreshing, onRefresh: handleRefresh};
}
