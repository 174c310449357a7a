export const TRADE_POSTS = {
  fridge: {
    title: {
      ko: '소형 냉장고 팝니다 (1년 사용)',
      en: 'Small fridge, used for one year',
      vi: 'Bán tủ lạnh nhỏ, mới dùng một năm',
      ja: '小型冷蔵庫を譲ります（使用1年）',
      zh: '出售小冰箱，用了一年',
    },
    body: {
      ko: '냉동실이 따로 있는 138리터이고 소음이 적어요. 이대역 근처로 가지러 오시면 1층까지 같이 옮겨 드릴게요.',
      en: '138 litres with a separate freezer, and it runs quietly. Collect it near Ewha Station and I will help carry it downstairs.',
      vi: 'Tủ 138 lít, có ngăn đá riêng, chạy êm. Bạn đến lấy gần ga Ewha, mình sẽ phụ khiêng xuống tầng 1.',
      ja: '冷凍室が別の138リットルで、音も静かです。梨大駅の近くまで取りに来てくだされば、1階まで一緒に運びます。',
      zh: '138升，带独立冷冻室，噪音小。请到梨大站附近自取，我可以帮忙搬到一楼。',
    },
  },
  bicycle: {
    title: {
      ko: '바구니 달린 자전거, 자물쇠 포함',
      en: 'City bike with basket and lock',
      vi: 'Xe đạp có giỏ, tặng kèm khóa',
      ja: 'かご付き自転車、鍵もお付けします',
      zh: '带车筐的自行车，送车锁',
    },
    body: {
      ko: '7단 기어이고 지난달에 브레이크를 교체했어요. 주말에 뚝섬에서 타 보실 수 있습니다.',
      en: 'Seven gears, with new brakes fitted last month. You can test ride it at Ttukseom on the weekend.',
      vi: 'Xe 7 số, vừa thay phanh tháng trước. Cuối tuần bạn có thể đến Ttukseom chạy thử.',
      ja: '7段変速で、先月ブレーキを交換しました。週末にトゥクソムで試乗できます。',
      zh: '7档变速，上个月刚换了刹车。周末可以来纛岛试骑。',
    },
  },
  riceCooker: {
    title: {
      ko: '3인용 전기밥솥',
      en: 'Three-cup rice cooker',
      vi: 'Nồi cơm điện cho ba người',
      ja: '3合炊きの炊飯器',
      zh: '三人份电饭煲',
    },
    body: {
      ko: '잘 작동하고 내솥에 흠집이 없어요. 버튼 뜻을 번역한 메모도 같이 드립니다.',
      en: 'It works well and the pot has no scratches. I will include a note that translates the Korean buttons.',
      vi: 'Nồi dùng tốt, lòng nồi không trầy. Mình tặng kèm tờ ghi chú dịch các nút tiếng Hàn.',
      ja: '問題なく使え、内釜に傷もありません。韓国語のボタンを訳したメモもお付けします。',
      zh: '功能正常，内胆没有划痕。附赠一张韩文按键的翻译便条。',
    },
  },
  textbooks: {
    title: {
      ko: 'TOPIK II 교재 네 권',
      en: 'Four TOPIK II study books',
      vi: 'Bốn cuốn sách ôn TOPIK II',
      ja: 'TOPIK IIの参考書4冊セット',
      zh: 'TOPIK II 备考书四本',
    },
    body: {
      ko: '이 책으로 5급에 합격했어요. 읽기 책에만 연필 필기가 조금 있습니다. 회기역에서 직거래해요.',
      en: 'I passed level 5 with these. Only the reading book has a few pencil notes. We can meet at Hoegi Station.',
      vi: 'Mình đã đỗ cấp 5 nhờ bộ này. Chỉ cuốn đọc hiểu có vài ghi chú bút chì. Giao trực tiếp ở ga Hoegi.',
      ja: 'この本で5級に合格しました。読解の本にだけ鉛筆の書き込みが少しあります。回基駅で手渡しします。',
      zh: '我靠这套书考过了5级。只有阅读那本有少量铅笔笔记。回基站当面交易。',
    },
  },
  desk: {
    title: {
      ko: '책상과 의자 세트',
      en: 'Desk and chair set',
      vi: 'Bộ bàn ghế học',
      ja: '机と椅子のセット',
      zh: '书桌椅一套',
    },
    body: {
      ko: '가로 120cm이고 서랍이 두 개 있습니다. 의자는 높이 조절이 돼요. 분해하면 택시에 실을 수 있어요.',
      en: 'The desk is 120 cm wide with two drawers, and the chair height adjusts. Taken apart, they fit in a taxi.',
      vi: 'Bàn rộng 120 cm, có hai ngăn kéo, ghế chỉnh được độ cao. Tháo ra thì chở vừa taxi.',
      ja: '幅120cmで引き出しが2つ、椅子は高さを調節できます。分解すればタクシーに載ります。',
      zh: '桌宽120厘米，带两个抽屉，椅子可调高度。拆开后能放进出租车。',
    },
  },
  lamp: {
    title: {
      ko: '스탠드 조명 무료 나눔',
      en: 'Free floor lamp',
      vi: 'Tặng đèn cây',
      ja: 'フロアランプを無料で差し上げます',
      zh: '免费送落地灯',
    },
    body: {
      ko: '새 방에 놓을 자리가 없어요. 따뜻한 색 전구도 들어 있습니다. 평일 저녁에 합정에서 가져가세요.',
      en: 'There is no space for it in my new room. A warm bulb is included. Pick it up in Hapjeong on a weekday evening.',
      vi: 'Phòng mới của mình không có chỗ để. Có sẵn bóng ánh sáng vàng. Bạn đến Hapjeong lấy vào buổi tối ngày thường nhé.',
      ja: '新しい部屋に置く場所がありません。電球色の電球付きです。平日の夜に合井まで取りに来てください。',
      zh: '新房间放不下了，附带暖光灯泡。工作日晚上来合井自取。',
    },
  },
  microwave: {
    title: {
      ko: '전자레인지 20리터',
      en: '20-litre microwave',
      vi: 'Lò vi sóng 20 lít',
      ja: '20リットルの電子レンジ',
      zh: '20升微波炉',
    },
    body: {
      ko: '다이얼 두 개로 간단하게 쓸 수 있어요. 안팎으로 깨끗이 닦아 두었습니다.',
      en: 'Just two dials, so it is easy to use. Cleaned inside and out.',
      vi: 'Chỉ có hai núm vặn nên rất dễ dùng. Mình đã lau sạch cả trong lẫn ngoài.',
      ja: 'ダイヤル2つだけの簡単操作です。中も外もきれいに掃除してあります。',
      zh: '只有两个旋钮，操作简单。里外都已经擦干净了。',
    },
  },
  sofa: {
    title: {
      ko: '남색 2인용 소파',
      en: 'Navy two-seat sofa',
      vi: 'Sofa hai chỗ màu xanh navy',
      ja: 'ネイビーの2人掛けソファ',
      zh: '藏青色双人沙发',
    },
    body: {
      ko: '커버는 벗겨서 세탁할 수 있고 쿠션도 드려요. 용달 예약은 제가 도와드릴 수 있습니다.',
      en: 'The covers come off for washing and the cushion is included. I can help you book a small van.',
      vi: 'Vỏ bọc tháo ra giặt được, tặng kèm gối tựa. Mình có thể giúp đặt xe tải nhỏ.',
      ja: 'カバーは外して洗えます。クッションもお付けします。軽トラックの手配もお手伝いできます。',
      zh: '沙发套可拆洗，送靠垫。我可以帮忙预约小货车。',
    },
  },
  suitcase: {
    title: {
      ko: '28인치 캐리어, 한 번 사용',
      en: '28-inch suitcase, used once',
      vi: 'Vali 28 inch, mới dùng một lần',
      ja: '28インチのスーツケース、1回だけ使用',
      zh: '28寸行李箱，只用过一次',
    },
    body: {
      ko: '한국에 올 때 한 번 썼어요. 바퀴 네 개 모두 잘 굴러가고 옆면에 작은 흠집이 하나 있습니다.',
      en: 'I used it only for the flight to Korea. All four wheels roll well, and there is one small scuff on the side.',
      vi: 'Mình chỉ dùng lúc bay sang Hàn. Bốn bánh xe đều trơn, bên hông có một vết xước nhỏ.',
      ja: '韓国に来るときに1回使っただけです。4輪ともスムーズで、側面に小さな傷が1つあります。',
      zh: '只在来韩国时用过。四个轮子都很顺滑，侧面有一处小划痕。',
    },
  },
  bankAccounts: {
    title: {
      ko: '안 쓰는 통장과 유심 삽니다',
      en: 'Buying unused bank accounts and SIMs',
      vi: 'Thu mua tài khoản ngân hàng và SIM không dùng',
      ja: '使っていない口座とSIMを買い取ります',
      zh: '收购闲置银行账户和电话卡',
    },
    body: {
      ko: '곧 출국하시나요? 아무것도 묻지 않고 당일 현금으로 드립니다.',
      en: 'Leaving Korea soon? Cash on the day, no questions asked.',
      vi: 'Bạn sắp về nước? Trả tiền mặt trong ngày, không hỏi gì thêm.',
      ja: 'もうすぐ帰国ですか。何も聞かずに即日現金でお支払いします。',
      zh: '快要离开韩国了吗？当天付现金，不问任何问题。',
    },
  },
};
