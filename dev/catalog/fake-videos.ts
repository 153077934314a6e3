import type { Genre } from '../../src/shared/protocol/catalog'

export interface FakeVideo {
  videoId: string
  title: string
  durationSec: number
  genre?: Genre
}

/** Every song and artist is invented. */
const TITLES_BY_GENRE: Record<Genre, string[]> = {
  pop: [
    'Paper Lanterns – Mira Vale (Karaoke Version)',
    "Don't Stop the Tram – The Velvet Kites (Karaoke)",
    'Neon Orchard – Juno Parkway (Karaoke Version)',
    'Sugar Compass – Odile & the Tides (Karaoke)',
    'Seventeen Umbrellas – Theo Marlowe-Finch (Karaoke Version)',
    'Café on the Moon – Zoé Larkspur (Karaoke)',
    'Glitter in the Laundry – Pixel Sisters (Karaoke, Lower Key)',
    'Saturday Satellites – Mira Vale (Karaoke Version)',
    'Em Ơi Chờ Chuyến Xe Chiều – Hạ Lam Thư (Karaoke Beat Chuẩn)'
  ],
  ballad: [
    'The Last Ferry to Wren Bay – Elias Thornbury (Piano Karaoke)',
    'Letters in the Attic Light – Nora Quillon (Karaoke Version)',
    'If the Harbour Sleeps – Ansel Greywater (Karaoke)',
    'Slow Snow on Alder Street – Nora Quillon (Acoustic Karaoke)',
    'Half a Teacup – Imogen Sayer-Bell (Karaoke Duet)',
    'Porch Light in November – Elias Thornbury (Karaoke)',
    'Mưa Qua Hiên Nhà Cũ – Tùng Vân Khải (Karaoke Tone Nam)',
    'Karaoke Gửi Lại Mùa Thu Bên Ô Cửa Sổ Năm Ấy Chúng Mình Từng Hẹn – Diệp An Nhiên | Tone Nữ, Beat Phối Mới Dễ Hát',
    '[노래방] 새벽 세 시의 우체통 – 한여울빛 (Karaoke)'
  ],
  bolero: [
    'Karaoke Đò Chiều Bến Sậy – Lâm Hoài Phố | Tone Nam',
    'Karaoke Đêm Trăng Xóm Lụa – Mộng Cát Tiên | Tone Nữ',
    'Karaoke Liên Khúc Nhạc Sống Bolero: Đường Về Quán Gió, Lá Thư Mực Tím Bên Cầu, Chuyến Phà Sương | Song Ca Dễ Hát',
    'Karaoke Nón Lá Qua Cầu Mây – Lâm Hoài Phố | Song Ca',
    'Karaoke Tình Người Gánh Muối – Trúc Giang Hà | Tone Nam',
    'Karaoke Sân Ga Hoa Khế – Mộng Cát Tiên | Nhạc Sống',
    'Karaoke Đếm Lá Vườn Cau – Trúc Giang Hà | Tone Nữ',
    'Karaoke Thương Hoài Bếp Rơm – Út Bạch Sa | Rumba'
  ],
  rock: [
    'Gravel Crown – Iron Marmalade (Karaoke Version)',
    'Thunder in a Tin Can – The Rust Pilots (Karaoke)',
    'Midnight Scrapyard – Volt/Ohm (Karaoke with Backing Vocals)',
    'Burn the Timetable – Iron Marmalade (Karaoke)',
    'Who Took the Lighthouse? – The Rust Pilots (Karaoke Version)',
    'Diesel Halo – Kestrel Union (Karaoke)',
    'Amplifier Weather – R.U.S.K. (Karaoke Version)',
    'Lửa Trên Đèo Đá – Ban Nhạc Sấm Xanh (Karaoke Rock)'
  ],
  rap: [
    'Corner Store Astronaut – MC Parsnip (Karaoke Instrumental)',
    'Receipts & Rooftops – Lil Abacus (Karaoke)',
    'Bus Pass Royalty – Dee Quarto feat. MC Parsnip (Karaoke)',
    'Eleven Flights Up – Kid Sundial (Karaoke Version)',
    'No Crumbs on the Blueprint – Lil Abacus (Karaoke, Clean)',
    'Cold Noodles at 4 A.M. – Dee Quarto (Karaoke)',
    'Metronome Mayor – Kid Sundial (Karaoke Instrumental)',
    'Hẻm Nhỏ Lên Đèn Neon – Tí Còi Xe (Karaoke Rap Việt)'
  ],
  'k-pop': [
    '[노래방] 별빛 정류장 (Starlight Stop) – 루나폭스 (Karaoke)',
    '[노래방] 복숭아 로켓 (Peach Rocket) – CHERRY9 (Karaoke)',
    "[노래방] 우리가 처음 만난 여름밤의 편의점 앞에서 너를 기다리며 부르는 노래 – 구름소년단 (드라마 '파란 우산 가게' OST) (Karaoke)",
    'Mirror Maze Monday – VIOLETTE7 (Karaoke, Easy Lyrics)',
    '[노래방] 민트 번개 (Mint Lightning) – 루나폭스 (Karaoke)',
    'Bubble Signal – CHERRY9 (Karaoke with Romanized Lyrics)',
    '[노래방] 심야 회전목마 – 오로라즈 (Karaoke)',
    'Zero Gravity Locker – NOVA:KID (Karaoke Version)',
    '[노래방] 사랑의 종이비행선 – 오로라즈 (Karaoke)'
  ],
  kids: [
    'The Penguin Who Lost a Sock – Tiny Tuba Club (Kids Karaoke)',
    'Ten Wobbly Jellies – Captain Dandelion (Sing-Along Karaoke)',
    'Brush, Brush, Crocodile! – Tiny Tuba Club (Kids Karaoke)',
    'My Dinosaur Takes the Bus – Miss Pompom (Karaoke)',
    'Pancake Parade on Puddle Lane – Captain Dandelion (Kids Karaoke)',
    'Goodnight, Little Forklift – Miss Pompom (Lullaby Karaoke)',
    'Chú Cua Đi Ủng Đỏ – Bé Hạt Mít (Karaoke Thiếu Nhi)',
    '[동요 노래방] 아기 수달의 소풍 – 도토리 합창단 (Karaoke)'
  ]
}

/** The ids run from `fakeVideo01`, in the order above. */
export const FAKE_VIDEOS: FakeVideo[] = Object.entries(TITLES_BY_GENRE)
  .flatMap(([genre, titles]) => titles.map(title => ({ title, genre: genre as Genre })))
  .map((video, index) => ({
    ...video,
    videoId: `fakeVideo${String(index + 1).padStart(2, '0')}`,
    durationSec: 150 + ((65 + index * 37) % 150)
  }))
