/** The stand-in's consent page. Both addresses are the server's own making, with encoded queries. */
export function consentPageHtml(allow: URL, deny: URL): string {
  const href = (url: URL): string => url.href.replaceAll('&', '&amp;');
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test portal</title>
<style>
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #f3f4f6; color: #111827; font: 16px/1.5 system-ui, sans-serif }
  main { margin: 20px; padding: 28px; max-width: 380px; background: #fff; border: 1px solid #d1d5db; border-radius: 16px }
  h1 { margin: 0; font-size: 22px }
  a { display: block; margin-top: 12px; padding: 12px; border: 1px solid #111827; border-radius: 10px; color: inherit; font-weight: 600; text-align: center; text-decoration: none }
  a:first-of-type { background: #111827; color: #fff }
</style>
<main>
  <h1>Test portal</h1>
  <p>The app asks to read your creators and their daily figures.</p>
  <p>This is not a real portal. It adds invented creators to your agency, which you can remove in the app.</p>
  <a href="${href(allow)}">Allow</a>
  <a href="${href(deny)}">Deny</a>
</main>
</html>`;
}
