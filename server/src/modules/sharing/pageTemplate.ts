const STYLE = `
:root {
  color-scheme: light dark;
  --ground: #EDF3EA; --card: #FAFAFA; --text: #2C2C2C; --text-secondary: #565E57;
  --primary: #2E7D32; --on-primary: #FFFFFF; --accent: #1B5E20; --accent-tint: #DCEEDA;
  --warning: #9A4300; --warning-tint: #FFF3E0;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #121A14; --card: #1E2820; --text: #ECF1EA; --text-secondary: #AFBBB0;
    --primary: #81C784; --on-primary: #0C2410; --accent: #A5D6A7; --accent-tint: #263F2A;
    --warning: #FFCC80; --warning-tint: #3A2A12;
  }
}
* { box-sizing: border-box; margin: 0; }
body, main, section { display: flex; flex-direction: column; gap: 12px; }
body {
  max-width: 560px; margin: auto; padding: 16px; overflow-wrap: anywhere;
  font: 16px/1.4 system-ui, sans-serif; color: var(--text); background: var(--ground);
}
header { display: flex; align-items: baseline; justify-content: space-between; gap: 16px; }
header b { flex: none; font-size: 26px; color: var(--accent); }
article {
  overflow: hidden; border-radius: 16px; background: var(--card);
  box-shadow: 3px 4px 10px rgba(96, 122, 94, 0.18);
}
img { display: block; width: 100%; aspect-ratio: 4 / 3; object-fit: cover; }
section { gap: 8px; padding: 16px; }
h1 { font-size: 21px; line-height: 1.25; }
small { font-size: 14px; font-weight: 400; color: var(--text-secondary); }
a {
  padding: 13px 20px; border: 1.5px solid var(--primary); border-radius: 28px; font-weight: 600;
  text-align: center; text-decoration: none; color: var(--accent); background: var(--card);
}
a.primary { color: var(--on-primary); background: var(--primary); }
footer { text-align: center; }
.price { font-size: 26px; font-weight: 700; color: var(--accent); }
.badge {
  align-self: flex-start; padding: 3px 8px; border-radius: 12px; font-size: 12px;
  font-weight: 600; color: var(--accent); background: var(--accent-tint);
}
.closure { padding: 12px 16px; color: var(--warning); background: var(--warning-tint); }
.description { white-space: pre-line; }
`;

/** Mustache escapes double braces. Triple braces hold only URLs made of settings and ids. */
export const PAGE_TEMPLATE = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
{{#listing}}
<title>{{title}} · Luumo</title>
<meta name="description" content="{{summary}}">
<meta property="og:title" content="{{#closure}}{{label}} · {{/closure}}{{title}}">
<meta property="og:description" content="{{summary}}">
<meta property="og:url" content="{{{shareUrl}}}">
<meta property="og:image" content="{{{imageUrl}}}">
<meta property="og:image:type" content="image/jpeg">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Luumo">
<meta property="og:locale" content="{{texts.openGraphLocale}}">
{{/listing}}
{{^listing}}
<title>{{texts.unavailableTitle}} · Luumo</title>
{{/listing}}
<style>${STYLE}</style>
</head>
<body>
<header><b>luumo</b><small>{{texts.tagline}}</small></header>
<main>
  <article>
    {{#listing}}
    {{#closure}}<p class="closure"><b>{{label}}.</b> {{body}}</p>{{/closure}}
    <img src="{{{previewPath}}}" alt="">
    <section>
      <p class="price">{{price}} <small>/ {{unit}}</small></p>
      <h1>{{title}}</h1>
      {{#isNegotiable}}<p class="badge">{{texts.negotiable}}</p>{{/isNegotiable}}
      <small>{{town}}, {{region}} · {{date}}</small>
      {{#description}}<p class="description">{{description}}</p>{{/description}}
      <p><small>{{texts.seller}}</small><br><b>{{sellerName}}</b></p>
    </section>
    {{/listing}}
    {{^listing}}
    <section><h1>{{texts.unavailableTitle}}</h1><p>{{texts.unavailableBody}}</p></section>
    {{/listing}}
  </article>
  <a class="primary" href="luumo://{{{screenPath}}}">{{texts.openApp}}</a>
  <a href="{{{webAppUrl}}}/{{{screenPath}}}">{{texts.openWebApp}}</a>
</main>
<footer><small>{{texts.advice}}</small></footer>
</body>
</html>
`;
