<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Lopin dev</title>
    <style>
      body {
        margin: 0;
        font:
          14px/1.5 system-ui,
          sans-serif;
        color: #0f172a;
        background: #f1f5f9;
      }
      h1 {
        margin: 0;
        padding: 12px 24px;
        font-size: 18px;
        color: white;
        background: #1e293b;
      }
      main {
        display: grid;
        grid-template-columns: 1fr 1fr;
        gap: 24px;
        padding: 0 24px;
      }
      form,
      details {
        margin-bottom: 8px;
        padding: 12px;
        border: 1px solid #e2e8f0;
        border-radius: 10px;
        background: white;
      }
      form {
        display: flex;
        flex-wrap: wrap;
        align-items: end;
        gap: 8px;
      }
      label {
        display: grid;
        color: #475569;
      }
      pre {
        white-space: pre-wrap;
      }
    </style>
  </head>
  <body>
    <h1>Lopin dev</h1>
    <main>
      <section>
        <h2>Messages</h2>
        {{range .Messages}}
        <details>
          <summary><b>{{.Subject}}</b> to {{.To}}</summary>
          <pre>{{.Text}}</pre>
          {{range .Attachments}}
          <p>Attachment: {{.Name}}</p>
          {{end}}
        </details>
        {{else}}
        <p>No message yet. The relay keeps every email here and delivers none.</p>
        {{end}}
      </section>
      <section>
        <h2>Controls</h2>
        <form method="post" action="/credits">
          <label>Account <input name="Email" value="{{.Email}}" /></label
          ><label>Count <input name="Count" value="1" size="3" /></label
          ><button>Grant credits</button>
        </form>
        <form method="post" action="/requests">
          <label>Account <input name="Email" value="{{.Email}}" /></label
          ><label>Parcel <input name="ParcelID" value="33063000AB0100" /></label
          ><label>Days ago <input name="DaysAgo" value="3" size="3" /></label
          ><button>Seed a request</button>
        </form>
        <form method="post" action="/clock">
          <label
            >Server time, or empty for the real time <input name="Now" value="{{.Now}}" /></label
          ><button>Set the clock</button>
        </form>
        <form method="post" action="/zones">
          <label>Parcel <input name="ParcelID" value="33063000AB0123" /></label
          ><label>Code <input name="Code" value="Nj" size="5" /></label
          ><label>Type <input name="Type" value="N" size="5" /></label
          ><button>Change the zone</button>
        </form>
        <form method="post" action="/sales">
          <label>Parcel <input name="ParcelID" value="33063000AB0123" /></label
          ><button>Publish a sale</button>
        </form>
        <form method="post" action="/failures">
          <label
            >Provider
            <select name="Provider">
              {{range .Providers}}
              <option>{{.}}</option>
              {{end}}
            </select></label
          ><label
            >Failure
            <select name="Failure">
              {{range .Failures}}
              <option>{{.}}</option>
              {{end}}
            </select></label
          ><button>Fail a provider</button>
        </form>
        <form method="post" action="/smtp">
          <label
            >Refusal
            <select name="Refusal">
              <option>none</option>
              <option>temporary</option>
              <option>permanent</option>
            </select></label
          ><button>Set the relay's refusal</button>
        </form>
        <form method="post" action="/daily-job"><button>Run the daily watch job</button></form>
      </section>
    </main>
  </body>
</html>
