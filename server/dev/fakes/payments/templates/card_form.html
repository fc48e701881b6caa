<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test card processor</title>
    <style>
      @font-face { font-family: Inter; font-weight: 400; src: url(fonts/400Regular); }
      @font-face { font-family: Inter; font-weight: 500; src: url(fonts/500Medium); }
      @font-face { font-family: Inter; font-weight: 700; src: url(fonts/700Bold); }
      * { box-sizing: border-box; }
      body { margin: 0; padding: 16px; background: #1c1c22; color: #fff; font: 500 14px/20px Inter, system-ui, sans-serif; }
      form { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
      .wide { grid-column: 1 / -1; }
      label { display: block; margin-bottom: 6px; }
      input, .pay { width: 100%; height: 48px; border: 1px solid transparent; border-radius: 12px; font: inherit; font-size: 16px; }
      input { padding: 0 14px; background: #2a2a35; color: #fff; font-weight: 400; font-variant-numeric: tabular-nums; outline: none; }
      input::placeholder { color: #a1a1aa; }
      input:focus { border-color: #c4f135; }
      input:user-invalid { border-color: #ff453a; }
      #card-number { padding-left: 44px; }
      .with-icon { position: relative; }
      .with-icon svg { position: absolute; top: 15px; left: 14px; }
      .pay { display: flex; align-items: center; justify-content: center; gap: 8px; margin-top: 4px; background: #c4f135; color: #0f0f13; font-weight: 700; cursor: pointer; }
      .pay:active, .pay:disabled { opacity: 0.7; }
      .cards { display: flex; align-items: center; gap: 6px; color: #a1a1aa; font-size: 12px; white-space: nowrap; }
      .cards span { margin-right: auto; overflow: hidden; text-overflow: ellipsis; }
      .cards button { height: 32px; padding: 0 10px; border: 0; border-radius: 16px; background: #2a2a35; color: inherit; font: inherit; cursor: pointer; }
      .notice { margin: 0; padding: 12px 14px; border-radius: 12px; background: #2a2a35; color: #a1a1aa; font-weight: 400; }
      .waiting { display: grid; place-content: center; justify-items: center; gap: 16px; height: calc(100vh - 32px); margin: 0; color: #a1a1aa; }
      .waiting::before { content: ''; width: 32px; height: 32px; border: 3px solid #2a2a35; border-top-color: #c4f135; border-radius: 50%; animation: spin 1s linear infinite; }
      @keyframes spin { to { rotate: 1turn; } }
      .declined { background: #ff453a21; color: #ff6b62; }
    </style>
  </head>
  <body>
    {% if is_open %}
    <form method="post">
      <div class="wide">
        <label for="card-number">Card number</label>
        <div class="with-icon">
          <svg width="18" height="18" viewBox="0 0 18 18" fill="none" stroke="#a1a1aa" stroke-width="1.3" aria-hidden="true"><rect x="1" y="3" width="16" height="12" rx="2" /><path d="M1 7h16M4 11.5h3" /></svg>
          <input id="card-number" name="cardNumber" inputmode="numeric" autocomplete="off" placeholder="1234 1234 1234 1234" pattern="(\d{4} ?){4}" required />
        </div>
      </div>
      <div>
        <label for="expiry">Expiry</label>
        <input id="expiry" inputmode="numeric" autocomplete="off" placeholder="MM / YY" pattern="\d\d / \d\d" required />
      </div>
      <div>
        <label for="cvc">CVC</label>
        <input id="cvc" inputmode="numeric" autocomplete="off" placeholder="123" pattern="\d{3,4}" maxlength="4" required />
      </div>
      <button class="pay wide">
        <svg width="14" height="16" viewBox="0 0 14 16" aria-hidden="true"><rect y="6" width="14" height="10" rx="2" fill="#0f0f13" /><path d="M3.5 7V4.5a3.5 3.5 0 0 1 7 0V7" fill="none" stroke="#0f0f13" stroke-width="1.6" /></svg>
        Pay {{ amount }}
      </button>
      <div class="cards wide">
        <span>Test</span>
        {% for outcome, number in test_cards.items() %}
        <button type="button" data-number="{{ number }}">{{ outcome }}</button>
        {% endfor %}
      </div>
    </form>
    <script>
      const [cardNumber, expiry, cvc] = document.querySelectorAll('input');
      const groupDigits = (text, digitCount, groupSize, separator) =>
        (text.replace(/\D/g, '').slice(0, digitCount).match(new RegExp(`.{1,${groupSize}}`, 'g')) ?? []).join(separator);
      cardNumber.oninput = () => (cardNumber.value = groupDigits(cardNumber.value, 16, 4, ' '));
      expiry.oninput = () => (expiry.value = groupDigits(expiry.value, 4, 2, ' / '));
      document.querySelector('form').onsubmit = () => {
        document.querySelector('.pay').disabled = true;
      };
      for (const button of document.querySelectorAll('[data-number]')) {
        button.onclick = () => {
          cardNumber.value = groupDigits(button.dataset.number, 16, 4, ' ');
          expiry.value = '08 / 39';
          cvc.value = '123';
        };
      }
    </script>
    {% elif status == 'failed' %}
    <p class="notice declined" role="alert">The bank declined this card.</p>
    {% elif status == 'processing' %}
    <p class="waiting" role="status">Waiting for the bank…</p>
    {% elif status == 'succeeded' %}
    <p class="notice" role="status">Paid {{ amount }}.</p>
    {% else %}
    <p class="notice" role="status">This payment link has expired.</p>
    {% endif %}
  </body>
</html>
