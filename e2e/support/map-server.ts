import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export interface Zone {
  west: number;
  south: number;
  east: number;
  north: number;
}

const mapFile = ({ west, south, east, north }: Zone) => `
MAP
  NAME "slopes" EXTENT 102 20 106 24 SIZE 256 256
  PROJECTION "init=epsg:4326" END
  WEB METADATA "wms_title" "Slopes" "wms_srs" "EPSG:4326 EPSG:3857" "wms_enable_request" "*" END END
  LAYER
    NAME "hazard" TYPE POLYGON STATUS ON
    PROJECTION "init=epsg:4326" END
    FEATURE POINTS ${west} ${south} ${east} ${south} ${east} ${north} ${west} ${north} ${west} ${south} END END
    CLASS STYLE COLOR 255 0 255 END END
  END
END`;

/** MapServer as a CGI program on loopback, with one WMS layer, "hazard", that paints the zone magenta. */
export async function startMapServer(mapserv: string, zone: Zone) {
  const folder = await mkdtemp(join(tmpdir(), 'mapserver-'));
  const [config, map] = [join(folder, 'mapserver.conf'), join(folder, 'slopes.map')];
  await writeFile(map, mapFile(zone));
  await writeFile(config, `CONFIG ENV MS_MAPFILE "${map}" MS_MAP_NO_PATH "1" END END`);

  const server = createServer(async (request, response) => {
    const env = {
      MAPSERVER_CONFIG_FILE: config,
      REQUEST_METHOD: 'GET',
      QUERY_STRING: request.url?.split('?')[1] ?? '',
      SERVER_NAME: '127.0.0.1',
      SERVER_PORT: String(port),
      SCRIPT_NAME: '/mapserv',
    };
    const { stdout } = await promisify(execFile)(mapserv, { env, encoding: 'buffer' }).catch(() => ({
      stdout: Buffer.alloc(0),
    }));
    const bodyAt = stdout.indexOf('\r\n\r\n') + 4;
    const type = /^content-type: *(.*?)\r$/im.exec(stdout.subarray(0, bodyAt).toString())?.[1];
    response.writeHead(type ? 200 : 502, { 'content-type': type ?? '', 'access-control-allow-origin': '*' });
    response.end(stdout.subarray(bodyAt));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    url: `http://127.0.0.1:${port}/mapserv`,
    async close() {
      server.closeAllConnections();
      server.close();
      await rm(folder, { recursive: true });
    },
  };
}
