import {useEffect, useState} from 'react';

/** What the server announces. A new build reloads the page. */
const useNews = () => {
  const [news, setNews] = useState({codes: []});
  useEffect(() => {
    let version;
    const source = new EventSource('/preview/news');
    source.onmessage = ({data}) => {
      const latest = JSON.parse(data);
      version ??= latest.version;
      if (latest.version !== version) {
        location.reload();
      }
      setNews(latest);
    };
    return () => source.close();
  }, []);
  return news;
};

export default useNews;
