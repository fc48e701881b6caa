* { box-sizing: border-box; margin: 0; }
body { background: #0f0f13; color: #fff; font: 16px/24px Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
main { max-width: 480px; margin: 0 auto; padding-bottom: 32px; }
header { display: flex; flex-direction: column; align-items: flex-start; gap: 8px; min-height: 240px; padding: 20px 16px 16px; background: linear-gradient(#0f0f1333, #0f0f13), url('pitch.svg') center / cover; }
h1 { font-size: 30px; line-height: 36px; letter-spacing: -0.7px; }
dl { margin: 0 16px 16px; padding: 4px 16px; border-radius: 20px; background: #1c1c22; }
dl > div { padding: 12px 0; }
dl > div + div { border-top: 1px solid #2a2a35; }
dt, .hint { color: #a1a1aa; font-size: 14px; line-height: 20px; }
dd { font-weight: 600; }
dd a { position: relative; display: block; margin: -32px 0 -12px; padding: 32px 24px 12px 0; color: inherit; text-decoration: none; }
dd a::after { content: ''; position: absolute; top: calc(50% - 4px); right: 4px; width: 8px; height: 8px; border: solid #a1a1aa; border-width: 2px 2px 0 0; rotate: 45deg; }
a:active { opacity: 0.7; }
.brand { display: flex; align-items: center; gap: 10px; margin-bottom: auto; padding-bottom: 32px; font-size: 18px; font-weight: 700; }
.brand img { width: 32px; height: 32px; }
.badge { padding: 4px 8px; border-radius: 8px; background: #c4f13521; color: #c4f135; font-size: 12px; font-weight: 600; line-height: 16px; }
.message { margin: 0 16px 24px; color: #a1a1aa; }
.action { display: block; margin: 0 16px; padding: 12px; border-radius: 12px; background: #c4f135; color: #0f0f13; font-weight: 600; text-align: center; text-decoration: none; }
.hint { margin: 12px 16px 0; text-align: center; text-wrap: balance; }
